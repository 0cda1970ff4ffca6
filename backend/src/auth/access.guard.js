import { Injectable } from '@nestjs/common';
import { AuthGuard } from '@nestjs/passport';
import { ACCESS, isAdmin } from '../ground/contract/access.js';
import { forbidden, signInNeeded } from '../ground/faults/refusals.js';

const accessOf = (context) => Reflect.getMetadata(ACCESS, context.getHandler());

/** A route is closed until it is marked public. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  canActivate(context) {
    return accessOf(context) === 'public' || super.canActivate(context);
  }

  handleRequest(error, member, info, context) {
    if (error) throw error;
    if (!member) throw signInNeeded();
    if (accessOf(context) === 'admin' && !isAdmin(member)) {
      throw forbidden('Only an admin can do that.');
    }
    return member;
  }
}
