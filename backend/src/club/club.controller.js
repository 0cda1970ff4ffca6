import { Controller, Get, Inject } from '@nestjs/common';
import { day, Gives, shape, text } from '../ground/contract/replies.js';
import { Clock } from '../ground/time/clock.js';
import { Settings } from '../ground/settings.js';

const Club = shape('Club', { currency: text, timeZone: text, today: day });

@Controller('club')
export class ClubController {
  @Inject(Settings) settings;
  @Inject(Clock) clock;

  @Get()
  @Gives(Club)
  describe() {
    const { currency, timeZone } = this.settings;
    return { currency, timeZone, today: this.clock.today() };
  }
}
