import {
  Country,
  Email,
  Password,
  Text,
} from '../../ground/contract/fields.js';
import { instant, maybe, shape, text } from '../../ground/contract/replies.js';
import { InviteCodeDto } from '../../invites/dto/invite.dto.js';
import { DisplayName, User } from '../../members/dto/member.dto.js';

export class SignUpDto extends InviteCodeDto {
  @Email()
  email;

  @Password('Password')
  password;

  @DisplayName()
  displayName;

  @Country()
  country;
}

export class SignInDto {
  @Email()
  email;

  @Password('Password', { min: 1 })
  password;
}

export class ResetTokenDto {
  @Text('Reset link', { max: 100 })
  resetToken;
}

export class EmailChangeDto {
  @Email('New email')
  email;

  @Password('Your password', { min: 1 })
  currentPassword;
}

export class PasswordResetDto extends ResetTokenDto {
  @Password('New password')
  password;
}

export class PasswordChangeDto {
  @Password('Current password', { min: 1 })
  currentPassword;

  @Password('New password')
  password;
}

export const Session = shape('Session', { token: text, user: User });

export const ResetAccount = shape('ResetAccount', {
  email: text,
  displayName: text,
});

export const ResetLink = shape('ResetLink', { link: text, expiresAt: instant });

export const ResetLinkStanding = shape('ResetLinkStanding', {
  // Without one, she has no link that works.
  expiresAt: maybe(instant),
});
