import { Module } from '@nestjs/common';
import { collectionController } from '../sync/collection.controller.ts';
import { WishesController } from './wishes.controller.ts';

@Module({ controllers: [collectionController('wish'), WishesController] })
export class WishesModule {}
