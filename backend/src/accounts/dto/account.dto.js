import { Password } from '../../contract/fields.js';

export class AccountDeletionDto {
  @Password('Your password', { min: 1 })
  currentPassword;
}
