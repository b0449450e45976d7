import { phone } from '../phone';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name: string, options: object) {
  phone.tasks.scheduled.set(name, options);
}

export async function unregisterTaskAsync(name: string) {
  phone.tasks.scheduled.delete(name);
}
