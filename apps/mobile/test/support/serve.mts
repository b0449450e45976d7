// The real routes for the length of a Jest run, in a process of their own: the server cannot load inside Jest.
import { startStandIn } from '../../../server/test/support/stand-in';

const standIn = await startStandIn();
process.once('disconnect', () => process.exit());
process.send!(await standIn.listen());
