import { action, makeObservable, observableRef } from 'mobx';

import { wrapError } from '../common/errors';

export interface Notice {
  readonly id: number;
  readonly tone: 'info' | 'error';
  readonly message: string;
  readonly detail?: string;
}

const MAX_ERROR_COUNT = 2;

/** Transient messages for the user. New information replaces old; errors wait to be dismissed. */
export class Notices {
  items: readonly Notice[] = [];
  private nextId = 1;

  constructor() {
    makeObservable<this, 'addNotice'>(this, {
      items: observableRef,
      addNotice: action,
      dismissNotice: action,
    });
  }

  showInfo(message: string, detail?: string): void {
    this.addNotice({ tone: 'info', message, detail });
  }

  showError(error: unknown): void {
    const { message, detail } = wrapError('Something went wrong', error);
    this.addNotice({ tone: 'error', message, detail });
  }

  dismissNotice(noticeId: number): void {
    this.items = this.items.filter((notice) => notice.id !== noticeId);
  }

  private addNotice(notice: Omit<Notice, 'id'>): void {
    const otherErrors = this.items.filter(
      ({ tone, message }) => tone === 'error' && message !== notice.message,
    );
    this.items = [...otherErrors.slice(-MAX_ERROR_COUNT), { ...notice, id: this.nextId++ }];
  }
}
