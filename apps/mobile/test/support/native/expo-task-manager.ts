import { phone } from '../phone';

export function defineTask(name: string, task: () => Promise<number>) {
  phone.tasks.defined.set(name, task);
}
