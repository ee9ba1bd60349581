import { Module } from '@nestjs/common';
import { HouseholdController } from './household.controller.ts';
import { MembershipService } from './membership.service.ts';

@Module({ controllers: [HouseholdController], providers: [MembershipService], exports: [MembershipService] })
export class HouseholdModule {}
