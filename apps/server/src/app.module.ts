import { Module } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { AccessModule } from './access/access.module';
import { AttachmentsModule } from './attachments/attachments.module';
import { AuthModule } from './auth/auth.module';
import { CommandsModule } from './commands/commands.module';
import { RefusalFilter } from './common/refusal.filter';
import { ConnectModule } from './connect/connect.module';
import { DashboardModule } from './dashboard/dashboard.module';
import { DeliveriesModule } from './deliveries/deliveries.module';
import { DocumentsModule } from './documents/documents.module';
import { EventsModule } from './events/events.module';
import { HealthModule } from './health/health.module';
import { InspectionsModule } from './inspections/inspections.module';
import { InstrumentsModule } from './instruments/instruments.module';
import { MaintenanceModule } from './maintenance/maintenance.module';
import { NotificationsModule } from './notifications/notifications.module';
import { ProfileModule } from './profile/profile.module';
import { PruningModule } from './pruning/pruning.module';
import { QualityModule } from './quality/quality.module';
import { RecallModule } from './recall/recall.module';
import { RecipesModule } from './recipes/recipes.module';
import { SettingsModule } from './settings/settings.module';
import { SpreadsheetModule } from './spreadsheet/spreadsheet.module';
import { SyncModule } from './sync/sync.module';
import { TasksModule } from './tasks/tasks.module';
import { TemplatesModule } from './templates/templates.module';
import { UnitsModule } from './units/units.module';
import { UsersModule } from './users/users.module';

@Module({
  imports: [
    AccessModule,
    AttachmentsModule,
    AuthModule,
    CommandsModule,
    ConnectModule,
    DashboardModule,
    DocumentsModule,
    EventsModule,
    HealthModule,
    InspectionsModule,
    InstrumentsModule,
    MaintenanceModule,
    NotificationsModule,
    ProfileModule,
    PruningModule,
    QualityModule,
    RecallModule,
    DeliveriesModule,
    RecipesModule,
    SettingsModule,
    SpreadsheetModule,
    SyncModule,
    TasksModule,
    TemplatesModule,
    UnitsModule,
    UsersModule
  ],
  providers: [{ provide: APP_FILTER, useClass: RefusalFilter }]
})
export class AppModule {}
