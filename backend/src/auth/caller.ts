import { NOT_A_MEMBER, parseOrRefuse, Refusal, writeKeySchema, type Viewer } from '@couples/domain';
import { createParamDecorator, SetMetadata, type CustomDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

/** Who is behind a session token. */
export interface Caller {
  sessionId: string;
  userId: string;
  householdId: string | null;
  joinedAt: number;
}

export type SignedInRequest = Request<{ h?: string }> & { caller: Caller };

export const IS_PUBLIC = 'isPublic';

/** Routes need a session unless they are marked with this. */
export function Public(): CustomDecorator {
  return SetMetadata(IS_PUBLIC, true);
}

export function notMember(): Refusal {
  return new Refusal(403, NOT_A_MEMBER);
}

export function signedOut(): Refusal {
  return new Refusal(401, 'Sign in to continue');
}

export function viewerOf(caller: Omit<Caller, 'sessionId'> | undefined, householdId: string | undefined): Viewer {
  if (!caller?.householdId || caller.householdId !== householdId) throw notMember();
  return { userId: caller.userId, householdId, joinedAt: caller.joinedAt };
}

function requestOf(context: ExecutionContext): SignedInRequest {
  return context.switchToHttp().getRequest<SignedInRequest>();
}

export const SignedIn = createParamDecorator((_: undefined, context): Caller => requestOf(context).caller);

/** The caller as a member of the household in the route. Anyone else is refused. */
export const Member = createParamDecorator((_: undefined, context): Viewer => {
  const { caller, params } = requestOf(context);
  return viewerOf(caller, params.h);
});

const keySchema = writeKeySchema.optional();

export const IdempotencyKey = createParamDecorator((_: undefined, context): string | undefined =>
  parseOrRefuse(keySchema, requestOf(context).headers['idempotency-key']),
);
