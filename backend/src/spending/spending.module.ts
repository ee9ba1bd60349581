import { Module } from '@nestjs/common';
import { VenuesController } from './venues.controller.ts';

@Module({ controllers: [VenuesController] })
export class SpendingModule {}
