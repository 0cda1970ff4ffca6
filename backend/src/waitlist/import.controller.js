import { Controller, Inject, Post } from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import { caller, query, Takes } from '../ground/contract/arguments.js';
import {
  besideFile,
  TakesFile,
  uploadedBytes,
} from '../ground/contract/files.js';
import { Gives } from '../ground/contract/replies.js';
import { Creates } from '../ground/writes/creates.js';
import {
  HeaderChoice,
  ImportQuery,
  ImportReport,
  LayoutChoice,
  ListLayout,
  usesIn,
} from './dto/import.dto.js';
import { ImportService } from './import.service.js';

const MOST_IMPORT_BYTES = 5 * 2 ** 20;

@Controller('admin/waitlist/import')
export class ImportController {
  @Inject(ImportService) importing;

  @Post('layout')
  @AdminsOnly()
  @Takes(uploadedBytes, besideFile(HeaderChoice))
  @Gives(ListLayout)
  @TakesFile('ListLayoutDto', MOST_IMPORT_BYTES, HeaderChoice)
  layout(bytes, choice) {
    return this.importing.layout(bytes, choice);
  }

  @Post()
  @AdminsOnly()
  @Takes(caller, query(ImportQuery), uploadedBytes, besideFile(LayoutChoice))
  @Creates(ImportReport, { status: 200 })
  @TakesFile('ImportDto', MOST_IMPORT_BYTES, LayoutChoice)
  import(admin, { preview }, bytes, { headerRow, columns }) {
    const choice = { headerRow, columns: usesIn(columns) };
    return preview
      ? this.importing.preview(bytes, choice)
      : this.importing.import(admin, bytes, choice);
  }
}
