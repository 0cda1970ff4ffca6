import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';

export const ACCESS = 'access';

const access = (level) =>
  applyDecorators(SetMetadata(ACCESS, level), ApiExtension('x-access', level));

/** A route with none of these marks is for signed-in members. */
export const Public = () => access('public');
export const AdminsOnly = () => access('admin');

export const isAdmin = (member) => member.role === 'admin';
