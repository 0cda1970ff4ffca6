import { applyDecorators, Controller, Get, Inject, Post } from '@nestjs/common';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import {
  ProblemDto,
  Rental,
  RentalPage,
  RentalQuery,
  RentalSeenDto,
  ShipmentDto,
  TrackingDto,
} from './dto/rental.dto.js';
import { RentalsService } from './rentals.service.js';

const Step = (name, ...more) =>
  applyDecorators(
    Post(`:id/${name}`),
    Takes(caller, pathId, ...more),
    Gives(Rental),
  );

@Controller('rentals')
export class RentalsController {
  @Inject(RentalsService) rentals;

  @Get()
  @Takes(caller, query(RentalQuery))
  @Gives(RentalPage)
  list(member, page) {
    return this.rentals.list(member, page);
  }

  @Get(':id')
  @Takes(caller, pathId)
  @Gives(Rental)
  read(member, id) {
    return this.rentals.read(member, id);
  }

  @Post(':id/seen')
  @Takes(caller, pathId, body(RentalSeenDto))
  @GivesNothing()
  markSeen(member, id, { version }) {
    return this.rentals.markSeen(member, id, version);
  }

  @Step('accept')
  accept(member, id) {
    return this.rentals.act(member, id, 'accept');
  }

  @Step('decline')
  decline(member, id) {
    return this.rentals.act(member, id, 'decline');
  }

  @Step('cancel')
  cancel(member, id) {
    return this.rentals.act(member, id, 'cancel');
  }

  @Step('ship', body(ShipmentDto))
  ship(member, id, form) {
    return this.rentals.act(member, id, 'ship', form);
  }

  @Step('problem', body(ProblemDto))
  reportProblem(member, id, form) {
    return this.rentals.act(member, id, 'problem', form);
  }

  @Step('receive')
  receive(member, id) {
    return this.rentals.act(member, id, 'receive');
  }

  @Step('return', body(TrackingDto))
  sendBack(member, id, form) {
    return this.rentals.act(member, id, 'return', form);
  }

  @Step('confirm')
  confirm(member, id) {
    return this.rentals.act(member, id, 'confirm');
  }
}
