import type { GrpcStatus } from 'firebase-admin/firestore';

export function hasGrpcStatus(error: unknown, statuses: GrpcStatus[]): boolean {
  return error instanceof Error && 'code' in error && statuses.includes(error.code as GrpcStatus);
}
