import { Password } from '../../ground/contract/fields.js';

export class AccountDeletionDto {
  @Password('Your password', { min: 1 })
  currentPassword;
}
