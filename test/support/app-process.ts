import type { Ports } from '../../src/ports';

/** One run of the app's process. After it is killed, none of its I/O takes effect or settles. */
export class AppProcess {
  isKilled = false;
  stepCount = 0;
  /** The process dies just before this I/O step. */
  killAtStep = Infinity;
  private resolveKilled = () => {};
  readonly killed = new Promise<void>((resolve) => (this.resolveKilled = resolve));

  kill() {
    this.isKilled = true;
    this.resolveKilled();
  }

  wrapPorts(ports: Ports): Ports {
    const keyValue = this.wrapMethods(ports.keyValue);
    return {
      ...ports,
      files: this.wrapMethods(ports.files),
      secrets: this.wrapMethods(ports.secrets),
      mediaLibrary: this.wrapMethods(ports.mediaLibrary),
      // A batch is not atomic on iOS, so each key is its own step.
      keyValue: {
        getMany: keyValue.getMany,
        listKeys: keyValue.listKeys,
        setMany: async (entries) => {
          for (const entry of entries) await keyValue.setMany([entry]);
        },
        removeMany: async (keys) => {
          for (const key of keys) await keyValue.removeMany([key]);
        },
      },
      providers: ports.providers.map((descriptor) => ({
        ...descriptor,
        openConnection: (credentials, saveCredentials) => {
          const connection = descriptor.openConnection(credentials, saveCredentials);
          const links = connection.links && this.wrapMethods(connection.links);
          return { ...connection, storage: this.wrapMethods(connection.storage), links };
        },
      })),
    };
  }

  /** Makes each call of an async or mocked method a step. */
  private wrapMethods<T extends object>(target: T): T {
    return new Proxy(target, {
      get: (_, name) => {
        const member = target[name];
        if (member?.constructor?.name !== 'AsyncFunction' && !member?.mock) return member;
        return (...args) => this.runStep(() => target[name](...args));
      },
    });
  }

  private async runStep(step: () => Promise<unknown>) {
    if (++this.stepCount >= this.killAtStep) this.kill();
    const result = this.isKilled ? undefined : step();
    await Promise.allSettled([result]);
    return this.isKilled ? new Promise(() => {}) : result;
  }
}
