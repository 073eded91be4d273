import { randomUUID } from 'node:crypto';
import { ApiError } from '@ferngate/domain/errors';
import { expect } from 'vitest';
import { getOwnerId } from '@/services/cache/cache-context';
import { REQUEST_TIMEOUT_MS } from '@/services/http-client';
import type { Change, CommentChange } from '@/services/outbox/change';
import { createFakeApi } from '../../../fake-api/app';
import { advanceClock, SECOND_MS } from './clock';
import { AREA_COUNT, type ChangeStep, type Step } from './history';
import { addArea, startPhone, type Phone } from './phone';

/** One change as the member experienced it. */
export interface Action {
  userId: string;
  phone: Phone;
  change: Change;
  /**
   * `waiting` is stored with no outcome yet. `rejected` showed an error. `discarded` was given up
   * at sign-out, and may have reached the server already.
   */
  status: 'waiting' | 'confirmed' | 'rejected' | 'discarded';
}

/** Two phones, on both of which the first of two members starts signed in. */
export async function createSimulation() {
  const server = createFakeApi();
  const areas = Array.from({ length: AREA_COUNT }, (_, index) => addArea(server, `Area ${index}`));
  const users = [server.addMember().user, server.addMember().user];
  const phones = [await startPhone(server), await startPhone(server)];
  for (const phone of phones) await phone.signIn(users[0]);
  const actions: Action[] = [];

  /** The member's latest comment from this phone, unless they have deleted it or given it up. */
  function findEditableComment(phone: Phone, userId: string) {
    const last = actions.findLast(
      (action) => action.phone === phone && action.userId === userId && 'commentId' in action.change
    );
    const isEditable = last?.status === 'confirmed' && last.change.kind !== 'deleteComment';
    return isEditable ? (last.change as CommentChange) : undefined;
  }

  function buildChange(
    { kind, areaIndex, stars, neighbourIndex }: ChangeStep,
    phone: Phone,
    userId: string
  ): Change {
    // `areaName` is only displayed, so it can identify the action in the outbox.
    const text = `Action ${actions.length}`;
    const fields = { areaId: areas[areaIndex].id, areaName: text };
    const comment = findEditableComment(phone, userId);
    switch (kind) {
      case 'setRating':
        return { kind, ...fields, stars };
      case 'saveFavourite':
        return {
          kind,
          ...fields,
          note: text,
          after: neighbourIndex === null ? undefined : areas[neighbourIndex].id,
        };
      case 'deleteRating':
      case 'deleteFavourite':
        return { kind, ...fields };
      default:
        return comment && kind !== 'createComment'
          ? { ...comment, kind, areaName: text, text }
          : { kind: 'createComment', ...fields, commentId: randomUUID(), text };
    }
  }

  /** The server can misdate each earlier change by one request's latency, so phones act further apart. */
  async function separateFromOtherPhone(phone: Phone, areaId: string) {
    const areaActions = actions.filter((action) => action.change.areaId === areaId);
    const lastAction = areaActions.findLast((action) => !('commentId' in action.change));
    if (lastAction && lastAction.phone !== phone)
      await advanceClock((areaActions.length + 1) * REQUEST_TIMEOUT_MS);
  }

  /** Does not wait for the outcome, so that later steps can interrupt the request. */
  async function makeChange(step: ChangeStep, phone: Phone) {
    await separateFromOtherPhone(phone, areas[step.areaIndex].id);
    const user = phone.getUser();
    if (!user) return;
    const action: Action = {
      userId: user.id,
      phone,
      change: buildChange(step, phone, user.id),
      status: 'waiting',
    };
    actions.push(action);
    if (step.fault) phone.network.failOnce(/^(?!GET)/, step.fault);
    phone.layer.outbox.submit(user.id, action.change).then(
      () => {
        if (action.status === 'waiting') action.status = 'confirmed';
      },
      (error) => {
        expect(error).toBeInstanceOf(ApiError);
        action.status = 'rejected';
      }
    );
  }

  async function signOut(phone: Phone) {
    const unsentNames = phone.getEntries().map((entry) => entry.change.areaName);
    for (const action of actions) {
      if (unsentNames.includes(action.change.areaName)) action.status = 'discarded';
    }
    await phone.signOut();
  }

  async function applyStep(step: Step) {
    if (step.type === 'wait') return advanceClock(step.seconds * SECOND_MS);
    if (step.type === 'serverFault') return server.setFault({ kind: step.kind, count: step.count });

    const phone = phones[step.phoneIndex];
    switch (step.type) {
      case 'change':
        return makeChange(step, phone);
      case 'setConnected':
        return phone.setConnected(step.isConnected);
      case 'kill':
        return phone.killAndRelaunch();
      case 'revokeToken':
        return phone.revokeToken();
      case 'signIn':
        if (step.signsOutFirst) await signOut(phone);
        return phone.signIn(users[step.userIndex]);
    }
  }

  async function runStep(step: Step) {
    await applyStep(step);
    await advanceClock(SECOND_MS / 10);
    for (const phone of phones) {
      const foreignEntries = phone
        .getEntries()
        .filter((entry) => entry.userId !== getOwnerId(phone.layer));
      expect(foreignEntries, 'entries of another member').toEqual([]);
    }
  }

  return { server, areas, users, phones, actions, runStep };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;
