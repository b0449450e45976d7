export { hashPassword } from './passwords';
export { resetPassword } from './service';
