import { Controller, Delete, Get, Inject, Patch, Post } from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import {
  body,
  caller,
  pathId,
  query,
  Takes,
} from '../ground/contract/arguments.js';
import { PageQuery } from '../ground/contract/paging.js';
import { Gives, GivesNothing } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import {
  Story,
  StoryChangesDto,
  StoryDto,
  StoryPage,
} from './dto/story.dto.js';
import { StoriesService } from './stories.service.js';

@Controller()
export class StoriesController {
  @Inject(StoriesService) stories;

  @Get('stories')
  @Takes(query(PageQuery))
  @Gives(StoryPage)
  feed(page) {
    return this.stories.feed(page);
  }

  @Get('stories/:id')
  @Takes(pathId)
  @Gives(Story)
  read(id) {
    return this.stories.read(id);
  }

  @Get('admin/stories')
  @AdminsOnly()
  @Takes(query(PageQuery))
  @Gives(StoryPage)
  listAll(page) {
    return this.stories.listAll(page);
  }

  @Get('admin/stories/:id')
  @AdminsOnly()
  @Takes(pathId)
  @Gives(Story)
  readForEditing(id) {
    return this.stories.read(id, {});
  }

  @Post('admin/stories')
  @AdminsOnly()
  @Takes(caller, body(StoryDto))
  @Creates(Story)
  create(admin, form) {
    return this.stories.create(admin, form);
  }

  @Patch('admin/stories/:id')
  @AdminsOnly()
  @Takes(caller, pathId, body(StoryChangesDto))
  @Gives(Story)
  update(admin, id, form) {
    return this.stories.update(admin, id, form);
  }

  @Delete('admin/stories/:id')
  @AdminsOnly()
  @Takes(caller, pathId)
  @GivesNothing()
  remove(admin, id) {
    return this.stories.remove(admin, id);
  }
}
