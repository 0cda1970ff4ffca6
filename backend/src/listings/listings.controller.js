import {
  Controller,
  Delete,
  Get,
  Inject,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import { ApiExtraModels } from '@nestjs/swagger';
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
import { BrowsingService } from './browsing.service.js';
import {
  Listing,
  ListingCardPage,
  ListingChangesDto,
  ListingDto,
  ListingSearchQuery,
  SavedPage,
  SuggestionQuery,
  Suggestions,
  UsualDelivery,
} from './dto/listing.dto.js';
import { ListingsService } from './listings.service.js';

@Controller()
// Named in OpenAPI, so that the app's filter form gets its limits.
@ApiExtraModels(ListingSearchQuery)
export class ListingsController {
  @Inject(ListingsService) listings;
  @Inject(BrowsingService) browsing;

  @Get('listings')
  @Takes(caller, query(ListingSearchQuery))
  @Gives(ListingCardPage)
  search(member, search) {
    return this.browsing.search(member.id, search);
  }

  @Get('listings/:id')
  @Takes(caller, pathId)
  @Gives(Listing)
  read(member, id) {
    return this.listings.read(member, id);
  }

  @Post('listings')
  @Takes(caller, body(ListingDto))
  @Creates(Listing)
  create(member, form) {
    return this.listings.create(member, form);
  }

  @Patch('listings/:id')
  @Takes(caller, pathId, body(ListingChangesDto))
  @Gives(Listing)
  update(member, id, form) {
    return this.listings.update(member, id, form);
  }

  @Delete('listings/:id')
  @Takes(caller, pathId)
  @GivesNothing()
  remove(member, id) {
    return this.listings.remove(member, id);
  }

  @Get('suggestions')
  @Takes(query(SuggestionQuery))
  @Gives(Suggestions)
  suggest(typed) {
    return this.browsing.suggest(typed);
  }

  @Get('closet')
  @Takes(caller, query(PageQuery))
  @Gives(ListingCardPage)
  closet(member, page) {
    return this.browsing.closet(member, page);
  }

  @Get('closet/delivery')
  @Takes(caller)
  @Gives(UsualDelivery)
  usualDelivery(member) {
    return this.browsing.usualDelivery(member);
  }

  @Get('saved')
  @Takes(caller, query(PageQuery))
  @Gives(SavedPage)
  saved(member, page) {
    return this.browsing.saved(member, page);
  }

  @Put('saved/:id')
  @Takes(caller, pathId)
  @GivesNothing()
  async save(member, id) {
    await this.listings.setSaved(member, id, true);
  }

  @Delete('saved/:id')
  @Takes(caller, pathId)
  @GivesNothing()
  async unsave(member, id) {
    await this.listings.setSaved(member, id, false);
  }
}
