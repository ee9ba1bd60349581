import { Module } from '@nestjs/common';
import { collectionController } from '../sync/collection.controller.ts';

@Module({ controllers: [collectionController('list')] })
export class ListsModule {}
