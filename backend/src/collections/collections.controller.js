import {
  Controller,
  Delete,
  Dependencies,
  Get,
  Post,
  Put,
} from '@nestjs/common';
import { AdminsOnly } from '../contract/access.js';
import { body, pathId, Takes } from '../contract/arguments.js';
import { Creates, Gives, GivesNothing } from '../contract/replies.js';
import { CollectionsService } from './collections.service.js';
import {
  Collection,
  CollectionDto,
  CollectionPage,
  Home,
} from './dto/collection.dto.js';

@Controller()
@Dependencies(CollectionsService)
export class CollectionsController {
  constructor(collections) {
    this.collections = collections;
  }

  @Get('home')
  @Gives(Home)
  home() {
    return this.collections.home();
  }

  @Get('admin/collections')
  @AdminsOnly()
  @Gives(CollectionPage)
  list() {
    return this.collections.list();
  }

  @Post('admin/collections')
  @AdminsOnly()
  @Takes(body(CollectionDto))
  @Creates(Collection)
  create(form) {
    return this.collections.create(form);
  }

  @Put('admin/collections/:id')
  @AdminsOnly()
  @Takes(pathId, body(CollectionDto))
  @Gives(Collection)
  replace(id, form) {
    return this.collections.replace(id, form);
  }

  @Delete('admin/collections/:id')
  @AdminsOnly()
  @Takes(pathId)
  @GivesNothing()
  remove(id) {
    return this.collections.remove(id);
  }
}
