import { Controller, Get, Inject, Post } from '@nestjs/common';
import { AdminsOnly, Public } from '../ground/contract/access.js';
import { body, caller, pathId, Takes } from '../ground/contract/arguments.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { clientNetwork } from '../ground/limits/client-network.js';
import { User } from '../members/dto/member.dto.js';
import { Creates } from '../ground/writes/creates.js';
import { AuthService } from './auth.service.js';
import {
  EmailChangeDto,
  PasswordChangeDto,
  PasswordResetDto,
  ResetAccount,
  ResetLink,
  ResetLinkStanding,
  ResetTokenDto,
  Session,
  SignInDto,
  SignUpDto,
} from './dto/auth.dto.js';
import { PasswordsService } from './passwords.service.js';
import { SessionsService } from './sessions.service.js';

@Controller()
export class AuthController {
  @Inject(AuthService) auth;
  @Inject(PasswordsService) passwords;
  @Inject(SessionsService) sessions;

  @Post('auth/signup')
  @Public()
  @Takes(body(SignUpDto), clientNetwork)
  @Gives(Session, 201)
  signUp(form, network) {
    return this.auth.signUp(form, network);
  }

  @Post('auth/signin')
  @Public()
  @Takes(body(SignInDto), clientNetwork)
  @Gives(Session)
  signIn(form, network) {
    return this.auth.signIn(form, network);
  }

  @Post('auth/signout')
  @Takes(caller)
  @GivesNothing()
  signOut(member) {
    return this.sessions.end(member);
  }

  @Post('auth/reset')
  @Public()
  @Takes(body(PasswordResetDto))
  @Gives(Session)
  resetPassword(form) {
    return this.passwords.reset(form);
  }

  @Post('auth/reset/check')
  @Public()
  @Takes(body(ResetTokenDto))
  @Gives(ResetAccount)
  checkReset({ resetToken }) {
    return this.passwords.checkReset(resetToken);
  }

  @Post('auth/email')
  @Takes(caller, body(EmailChangeDto), clientNetwork)
  @Gives(User)
  changeEmail(member, form, network) {
    return this.passwords.changeEmail(member, form, network);
  }

  @Post('auth/password')
  @Takes(caller, body(PasswordChangeDto), clientNetwork)
  @Gives(Session)
  changePassword(member, form, network) {
    return this.passwords.change(member, form, network);
  }

  @Get('admin/members/:id/reset-link')
  @AdminsOnly()
  @Takes(pathId)
  @Gives(ResetLinkStanding)
  resetLinkStanding(id) {
    return this.passwords.resetLinkStanding(id);
  }

  @Post('admin/members/:id/reset-link')
  @AdminsOnly()
  @Takes(caller, pathId)
  @Creates(ResetLink, { status: 200 })
  createResetLink(admin, id) {
    return this.passwords.createResetLink(admin, id);
  }
}
