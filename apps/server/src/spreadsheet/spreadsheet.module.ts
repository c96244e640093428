import { Module } from '@nestjs/common';
import { ChecklistSheetController } from './checklist-sheet.controller';
import { ChecklistSheetService } from './checklist-sheet.service';
import { SpreadsheetController } from './spreadsheet.controller';
import { SpreadsheetService } from './spreadsheet.service';

@Module({
  controllers: [SpreadsheetController, ChecklistSheetController],
  providers: [SpreadsheetService, ChecklistSheetService]
})
export class SpreadsheetModule {}
