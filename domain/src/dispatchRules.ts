import type {Role} from './entities/accounts';
import type {Dispatch} from './entities/dispatches';
import type {OrderDetail} from './entities/orders';
import {LIMITS} from './limits';
import {hasGoodsOut} from './orderRules';
import {type Actor, can} from './permissions';
import {fold} from './text';
import {HOUR_MS} from './time';

export const UNDO_HOURS = 24;
export const RETURN_DAYS = 7;

/** The same for one vehicle, whatever the letter case, spaces and hyphens in its number. */
export function vehicleKey(vehicleNo: string): string {
    return [...fold(vehicleNo).replace(/[\s\u2010-\u2015\u2212-]/g, '')].slice(0, LIMITS.textLength).join('');
}

/** An Administrator has no time limit. */
function isInTime(role: Role, since: string, hours: number, now: Date): boolean {
    return role === 'admin' || now.getTime() - Date.parse(since) <= hours * HOUR_MS;
}

export function isInTimeToUndo(role: Role, dispatch: Pick<Dispatch, 'at'>, now: Date): boolean {
    return isInTime(role, dispatch.at, UNDO_HOURS, now);
}

/** The time runs from the order's last dispatch that has not been undone. */
export function isInTimeToReturn(role: Role, lastDispatch: Pick<Dispatch, 'at'>, now: Date): boolean {
    return isInTime(role, lastDispatch.at, RETURN_DAYS * 24, now);
}

export function standingDispatches<Each extends Pick<Dispatch, 'undoneAt'>>(dispatches: readonly Each[]): Each[] {
    return dispatches.filter(dispatch => dispatch.undoneAt === null);
}

export function canUndo(actor: Actor, dispatch: Dispatch, now: Date): boolean {
    const undoable = dispatch.undoneAt === null && !dispatch.returnedSince;
    return undoable && can(actor, 'dispatch.undo', dispatch) && isInTimeToUndo(actor.role, dispatch, now);
}

export function canReturn(actor: Actor, order: OrderDetail, now: Date): boolean {
    const last = standingDispatches(order.dispatches).pop();
    const allowed = can(actor, 'order.return', order) && hasGoodsOut(order.lines);
    return allowed && last !== undefined && isInTimeToReturn(actor.role, last, now);
}
