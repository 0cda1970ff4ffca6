import { Dependencies, Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { TOKEN_KEY } from '../ground/secrets/token-key.js';
import { ALGORITHMS } from '../ground/secrets/tokens.js';
import { SESSION_AUDIENCE, SessionsService } from './sessions.service.js';

@Injectable()
@Dependencies(TOKEN_KEY, SessionsService)
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(key, sessions) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      secretOrKey: key,
      audience: SESSION_AUDIENCE,
      algorithms: ALGORITHMS,
    });
    this.sessions = sessions;
  }

  validate({ sub }) {
    return this.sessions.memberOf(sub);
  }
}
