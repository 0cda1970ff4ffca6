import { Controller, Inject, Post } from '@nestjs/common';
import { AdminsOnly } from '../ground/contract/access.js';
import { caller, query, Takes } from '../ground/contract/arguments.js';
import { TakesFile, uploadedBytes } from '../ground/contract/files.js';
import { Creates } from '../ground/writes/creates.js';
import { ImportQuery, ImportReport } from './dto/import.dto.js';
import { ImportService } from './import.service.js';

const MOST_IMPORT_BYTES = 5 * 2 ** 20;

@Controller('admin/waitlist')
export class ImportController {
  @Inject(ImportService) importing;

  @Post('import')
  @AdminsOnly()
  @Takes(caller, query(ImportQuery), uploadedBytes)
  @Creates(ImportReport, { status: 200 })
  @TakesFile('ImportDto', MOST_IMPORT_BYTES)
  import(admin, { preview }, bytes) {
    return preview
      ? this.importing.preview(bytes)
      : this.importing.import(admin, bytes);
  }
}
