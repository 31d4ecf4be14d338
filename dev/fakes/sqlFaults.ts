import type { SqlDriver } from '../../src/platform/sqlDriver';
import { createStateStore } from '../../src/services/stateStore';

export interface SqlFault {
  /** A case-insensitive regular expression that selects the affected statements. */
  pattern: string;
  /** `hang` holds the statement, and so the connection, until the fault changes. */
  mode: 'fail' | 'hang';
}

export const sqlFault = createStateStore<SqlFault | null>(null);

function waitForFaultChange(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = sqlFault.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function injectSqlFaults(driver: SqlDriver): SqlDriver {
  return {
    async execute(sql, parameters) {
      const fault = sqlFault.getState();
      if (fault && new RegExp(fault.pattern, 'i').test(sql)) {
        if (fault.mode === 'fail') {
          throw new Error('disk I/O error');
        }
        await waitForFaultChange();
      }
      return driver.execute(sql, parameters);
    },
  };
}
