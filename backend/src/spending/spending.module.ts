import { Module } from '@nestjs/common';
import { collectionController } from '../sync/collection.controller.ts';
import { VenuesController } from './venues.controller.ts';

@Module({ controllers: [collectionController('checkIn'), VenuesController] })
export class SpendingModule {}
