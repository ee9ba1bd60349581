import { Module } from '@nestjs/common';
import { collectionController } from '../sync/write/collection.controller.ts';

@Module({ controllers: [collectionController('event')] })
export class CalendarModule {}
