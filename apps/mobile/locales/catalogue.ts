import type { en } from './en';

type Plural = `${string}_${'zero' | 'one' | 'other'}`;

/**
 * The English keys, with each plural in every form that the language has. A missing or stray key fails the
 * type check. `_zero` is optional wording for "none" in any language.
 */
export type Catalogue<Form extends string, Source = typeof en> = {
  [
    Key in keyof Source as Key extends `${infer Stem}_other`
      ? `${Stem}_${Form}`
      : Key extends `${string}_zero`
        ? Key
        : Key extends Plural
          ? never
          : Key
  ]: Source[Key] extends string ? string : Catalogue<Form, Source[Key]>;
};
