import { type Party, REPORT_REASONS, reportForm } from '@poultry-market/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/choice-field';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Ban, Flag } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useTrader } from '@/hooks/account/use-account';
import { useView } from '@/hooks/copy/use-view';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { ordersList } from '@/lib/copy/lists';

interface Subject {
  party: Party;
  about: 'offer' | 'order';
  id: string;
}

type SheetProps = Subject & { onClose: () => void };

function ReportSheet({ party, about, id, onClose }: SheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const write = useWrite(about === 'offer' ? 'reportOffer' : 'reportOrder', id, onClose);
  const form = useSchemaForm({
    schema: reportForm,
    initial: { reason: '', note: '' },
    save: (report) => write.submit({ ...report, [`${about}Id`]: id }),
    progress: write,
  });
  const field = { control: form.control, locked: form.locked };
  const reasons = REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }));
  return (
    <ConfirmSheet
      title={t('report.title')}
      icon={Flag}
      tone="warning"
      confirmLabel={t('report.confirm')}
      submission={form}
      dirty={form.dirty}
      onClose={onClose}
    >
      <Text variant="section">{words.name(party)}</Text>
      <ChoiceField {...field} name="reason" label={t('order.reason')} choices={reasons} />
      <TextField {...field} name="note" kind="message" label={t('order.ownWords')} hint={t('report.hint')} />
    </ConfirmSheet>
  );
}

function BlockSheet({ party, about, onClose }: SheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { role } = useTrader();
  const write = useWrite('block', party.id, about === 'offer' ? () => router.dismissTo('/browse') : onClose);
  const pending = useView(ordersList({ statuses: ['pending'] }).select).filter(({ buyer, farmer }) =>
    [buyer.id, farmer.id].includes(party.id),
  );
  const lines = pending.map((order) => words.orderLine(order, role)).join('\n');
  return (
    <ConfirmSheet
      title={t('block.title')}
      icon={Ban}
      tone="danger"
      confirmLabel={t('block.confirm')}
      terms={lines}
      submission={{ ...write, submit: () => write.submit(undefined) }}
      onClose={onClose}
    >
      <Text variant="section">{words.name(party)}</Text>
      {lines !== '' && (
        <Notice
          tone="warning"
          title={t(role === 'farmer' ? 'block.rejects' : 'block.cancels')}
          text={lines}
        />
      )}
      <Text>{t('block.text')}</Text>
    </ConfirmSheet>
  );
}

export function ReportAndBlock(subject: Subject): ReactElement | null {
  const { t } = useWords();
  const [open, setOpen] = useState<'report' | 'block' | null>(null);
  const OpenSheet = open && { report: ReportSheet, block: BlockSheet }[open];
  return subject.party.deleted ? null : (
    <>
      <Row>
        <Button
          writes
          variant="link"
          icon={Flag}
          label={t('report.open')}
          onPress={() => setOpen('report')}
        />
        <Button writes variant="link" icon={Ban} label={t('block.open')} onPress={() => setOpen('block')} />
      </Row>
      {OpenSheet && <OpenSheet {...subject} onClose={() => setOpen(null)} />}
    </>
  );
}
