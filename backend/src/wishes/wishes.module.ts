import { Module } from '@nestjs/common';
import { WishesController } from './wishes.controller.ts';

@Module({ controllers: [WishesController] })
export class WishesModule {}
