import type { Page } from '@playwright/test';

import type { CallableName, CallableOutput, ErrorReason } from '@/domain/callables';
import type { CollectionName } from '@/domain/collections';
import type { Locale } from '@/domain/teams/types';
import type { TranslationKey } from '@/i18n/createI18n';
import type { PushPermission } from '@/platform/pushGateway';

import type { FarmName } from './farms/farms';
import type { SeededFarm } from './farms/seedFarm';

export interface SceneContext {
  page: Page;
  locale: Locale;
  farm: SeededFarm;
}

export type Step = (context: SceneContext) => Promise<unknown>;

/** One screen or dialog in one state. */
export interface Scene {
  /** Starts with the feature's name, and is part of the screenshot's file name. */
  name: string;
  /** Here and in `callResults`, a key of `SeededFarm.ids` in brackets stands for that ID. */
  path: string;
  /** Defaults to `typical`. */
  farm?: FarmName;
  /** Defaults to `owner`. */
  account?: 'owner' | 'viewer' | 'noOrganisation' | 'unverified' | 'signedOut';
  /** Defaults to `granted`. */
  pushPermission?: PushPermission;
  /** A call that has neither a result nor a refusal stays pending, which is the saving state. */
  callResults?: { [Name in CallableName]?: CallableOutput<Name> };
  callRefusals?: { [Name in CallableName]?: ErrorReason };
  /** Queries of this collection get no answer, which is the loading state. */
  pendingCollection?: CollectionName;
  /** Queries of this collection are refused, which is the error state. */
  failingCollection?: CollectionName;
  /** Set this if a step writes to the farm. The scene then gets its own copy. */
  changesFarm?: boolean;
  steps?: Step[];
  /** Visible text which proves that the steps have reached the state. */
  expectedText: TranslationKey;
  /** `npm test` checks the accessibility and the translation of this scene. */
  isAudited?: boolean;
}
