import { Controller, Delete, Get, Inject, Post } from '@nestjs/common';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import { BagService } from './bag.service.js';
import { CheckoutService } from './checkout.service.js';
import {
  Bag,
  BagLine,
  BagLineDto,
  BagQuery,
  CheckoutDto,
  Order,
} from './dto/bag.dto.js';

@Controller()
export class BagController {
  @Inject(BagService) bag;
  @Inject(CheckoutService) checkout;

  @Get('bag')
  @Takes(caller, query(BagQuery))
  @Gives(Bag)
  read(member, { creditsCents }) {
    return this.bag.show(member, creditsCents);
  }

  @Post('bag')
  @Takes(caller, body(BagLineDto))
  @Creates(BagLine)
  add(member, line) {
    return this.bag.add(member, line);
  }

  @Delete('bag/:id')
  @Takes(caller, pathId)
  @GivesNothing()
  remove(member, id) {
    return this.bag.remove(member, id);
  }

  @Post('checkout')
  @Takes(caller, body(CheckoutDto))
  @Creates(Order, { needsKey: true })
  checkOut(member, form) {
    return this.checkout.checkOut(member, form);
  }
}
