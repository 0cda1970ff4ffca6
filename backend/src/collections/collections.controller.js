import { Controller, Delete, Get, Inject, Patch, Post } from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import { body, caller, pathId, Takes } from '../ground/contract/arguments.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import { CollectionsService } from './collections.service.js';
import {
  Collection,
  CollectionChangesDto,
  CollectionDto,
  CollectionPage,
  Home,
} from './dto/collection.dto.js';
import { HomeService } from './home.service.js';

@Controller()
export class CollectionsController {
  @Inject(CollectionsService) collections;
  @Inject(HomeService) homes;

  @Get('home')
  @Takes(caller)
  @Gives(Home)
  home(member) {
    return this.homes.read(member);
  }

  @Get('admin/collections')
  @AdminsOnly()
  @Gives(CollectionPage)
  list() {
    return this.collections.list();
  }

  @Post('admin/collections')
  @AdminsOnly()
  @Takes(caller, body(CollectionDto))
  @Creates(Collection)
  create(admin, form) {
    return this.collections.create(admin, form);
  }

  @Patch('admin/collections/:id')
  @AdminsOnly()
  @Takes(caller, pathId, body(CollectionChangesDto))
  @Gives(Collection)
  update(admin, id, form) {
    return this.collections.update(admin, id, form);
  }

  @Delete('admin/collections/:id')
  @AdminsOnly()
  @Takes(caller, pathId)
  @GivesNothing()
  remove(admin, id) {
    return this.collections.remove(admin, id);
  }
}
