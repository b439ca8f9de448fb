import type { FakeServices } from '../fakes/services';

/** `error` fails one step. `persistentError`, as on a full disk, also fails every later one. `kill` ends the process. */
export type FaultKind = 'error' | 'persistentError' | 'kill';

/** Counts each SQL, file and scheduler call as one step, and makes a chosen step fail. */
export class FaultInjector {
  /** The name of each step since `start`. */
  stepNames: string[] = [];
  private fault: { kind: FaultKind; stepIndex: number; onKill(): void } | null = null;

  /** Resolves when the process is killed, and never for the other kinds. */
  start(kind: FaultKind, stepIndex: number): Promise<'killed'> {
    this.stepNames = [];
    return new Promise((resolve) => {
      this.fault = { kind, stepIndex, onKill: () => resolve('killed') };
    });
  }

  stop() {
    this.fault = null;
  }

  wrapServices(services: FakeServices): FakeServices {
    return {
      ...services,
      openDatabase: async () => this.wrapMethods(await services.openDatabase()),
      photoStorage: this.wrapMethods(services.photoStorage),
      reminderScheduler: this.wrapMethods(services.reminderScheduler),
      fileTransfer: this.wrapMethods(services.fileTransfer),
      clearTemporaryFiles: () => this.runStep('clearTemporaryFiles', services.clearTemporaryFiles),
    };
  }

  private wrapMethods<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name, proxy) => {
        const member = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        // Bound to the proxy, a transaction's BEGIN, COMMIT and ROLLBACK are steps of their own.
        if (name === 'withTransactionAsync') return member.bind(proxy);
        return (...parameters: unknown[]) =>
          this.runStep(String(name), () => member.apply(target, parameters));
      },
    });
  }

  private runStep<Result>(name: string, step: () => Promise<Result>): Promise<Result> {
    const index = this.stepNames.push(name) - 1;
    const { fault } = this;
    if (!fault || index < fault.stepIndex || (fault.kind === 'error' && index > fault.stepIndex))
      return step();
    if (fault.kind !== 'kill') return Promise.reject(new Error(`Injected fault in ${name}`));
    fault.onKill();
    return new Promise(() => {});
  }
}
