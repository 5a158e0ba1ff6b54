import { computed, makeObservable } from 'mobx';

import { MAX_NAME_LENGTH } from '../beacon/fields';
import type { Clock } from '../common/Clock';
import { UserError } from '../common/errors';
import type { Random } from '../common/Random';
import { formatInteger, truncateText } from '../common/text';
import type { Database } from '../storage/Database';
import type { ChangeSet, ScenarioRow } from '../storage/Storage';
import { MAX_STEP_COUNT, type Scenario, type ScenarioStep } from './model';
import { parseScenarioDraft, serializeScenarioFile } from './scenarioFile';

export interface StoredStep extends ScenarioStep {
  /** Identifies the step across reordering, within one launch. It is not persisted. */
  readonly key: number;
}

export interface StoredScenario extends Scenario {
  readonly id: string;
  readonly createdAt: number;
  readonly steps: readonly StoredStep[];
}

interface Dependencies {
  readonly clock: Clock;
  readonly database: Database;
  readonly random: Random;
}

function normalizeName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

function findStepIndex(steps: readonly StoredStep[], stepKey: number): number {
  const index = steps.findIndex((step) => step.key === stepKey);
  if (index === -1) throw new UserError('This step no longer exists');
  return index;
}

/** The scenarios on this device. Names are unique, because links address a scenario by name. */
export class ScenarioStore {
  private readonly dependencies: Dependencies;
  private readonly scenariosByRow = new WeakMap<ScenarioRow, StoredScenario>();
  private nextStepKey = 0;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeObservable(this, { scenarios: computed });
  }

  /** In creation order. */
  get scenarios(): readonly StoredScenario[] {
    return [...this.dependencies.database.getRows('scenarios').values()]
      .map((row) => this.readRow(row))
      .sort((left, right) => left.createdAt - right.createdAt);
  }

  getScenario(scenarioId: string): StoredScenario | undefined {
    const row = this.dependencies.database.getRows('scenarios').get(scenarioId);
    return row && this.readRow(row);
  }

  /** Ignores case and Unicode normalization form. */
  findByName(name: string): StoredScenario | undefined {
    const normalizedName = normalizeName(name);
    return this.scenarios.find((scenario) => normalizeName(scenario.name) === normalizedName);
  }

  /** Resolves with the new id. A name that is in use gets a numeric suffix. */
  addScenario({ name, repeat, steps }: Scenario): Promise<string> {
    const { clock, database, random } = this.dependencies;
    return database.transact((changes) => {
      const id = random.createUuid();
      this.stageScenario(changes, {
        id,
        createdAt: clock.getEpochMs(),
        name: this.createUniqueName(name),
        repeat,
        steps: steps.map((step) => this.assignKey(step)),
      });
      return id;
    });
  }

  deleteScenario(scenarioId: string): Promise<void> {
    return this.dependencies.database.transact((changes) => {
      changes.scenarios.set(scenarioId, null);
    });
  }

  updateDetails(scenarioId: string, details: Pick<Scenario, 'name' | 'repeat'>): Promise<void> {
    return this.updateScenario(scenarioId, (scenario) => {
      const existing = this.findByName(details.name);
      if (existing && existing.id !== scenarioId) {
        throw new UserError('Another scenario has this name');
      }
      return { ...scenario, ...details };
    });
  }

  /** Appends the step, unless `index` is given. */
  addStep(scenarioId: string, step: ScenarioStep, index = Infinity): Promise<void> {
    return this.editSteps(scenarioId, (steps) => {
      steps.splice(index, 0, this.assignKey(step));
    });
  }

  /** Replaces the step that has `step.key`, and moves it to `index`. */
  replaceStep(scenarioId: string, step: StoredStep, index: number): Promise<void> {
    return this.editSteps(scenarioId, (steps) => {
      steps.splice(findStepIndex(steps, step.key), 1);
      steps.splice(index, 0, step);
    });
  }

  /** Moves the step by `offset` positions, stopping at either end. */
  moveStep(scenarioId: string, stepKey: number, offset: number): Promise<void> {
    return this.editSteps(scenarioId, (steps) => {
      const index = findStepIndex(steps, stepKey);
      const movedSteps = steps.splice(index, 1);
      steps.splice(Math.max(0, index + offset), 0, ...movedSteps);
    });
  }

  duplicateStep(scenarioId: string, step: StoredStep): Promise<void> {
    return this.editSteps(scenarioId, (steps) => {
      steps.splice(findStepIndex(steps, step.key) + 1, 0, this.assignKey(step));
    });
  }

  deleteStep(scenarioId: string, stepKey: number): Promise<void> {
    return this.editSteps(scenarioId, (steps) => {
      steps.splice(findStepIndex(steps, stepKey), 1);
    });
  }

  private editSteps(scenarioId: string, mutateSteps: (steps: StoredStep[]) => void): Promise<void> {
    return this.updateScenario(scenarioId, (scenario) => {
      const steps = [...scenario.steps];
      mutateSteps(steps);
      return { ...scenario, steps };
    });
  }

  private updateScenario(
    scenarioId: string,
    getNextScenario: (scenario: StoredScenario) => StoredScenario,
  ): Promise<void> {
    return this.dependencies.database.transact((changes) => {
      const scenario = this.getScenario(scenarioId);
      if (!scenario) throw new UserError('This scenario no longer exists');
      this.stageScenario(changes, getNextScenario(scenario));
    });
  }

  private stageScenario(changes: ChangeSet, scenario: StoredScenario): void {
    if (scenario.steps.length > MAX_STEP_COUNT) {
      throw new UserError(`A scenario holds at most ${formatInteger(MAX_STEP_COUNT)} steps`);
    }
    const json = serializeScenarioFile(scenario);
    // Throws for a value that the next launch could not read back.
    parseScenarioDraft(json);
    const row = { id: scenario.id, createdAt: scenario.createdAt, json };
    this.scenariosByRow.set(row, scenario);
    changes.scenarios.set(row.id, row);
  }

  private readRow(row: ScenarioRow): StoredScenario {
    const cachedScenario = this.scenariosByRow.get(row);
    if (cachedScenario) return cachedScenario;
    const draft = parseScenarioDraft(row.json);
    const steps = draft.steps.map((step) => this.assignKey(step));
    const scenario = { ...draft, id: row.id, createdAt: row.createdAt, steps };
    this.scenariosByRow.set(row, scenario);
    return scenario;
  }

  private assignKey(step: ScenarioStep): StoredStep {
    return { ...step, key: this.nextStepKey++ };
  }

  private createUniqueName(name: string): string {
    const usedNames = new Set(this.scenarios.map((scenario) => normalizeName(scenario.name)));
    let candidate = name;
    for (let copyNumber = 2; usedNames.has(normalizeName(candidate)); copyNumber++) {
      const suffix = ` ${copyNumber}`;
      candidate = `${truncateText(name, MAX_NAME_LENGTH - suffix.length).trim()}${suffix}`;
    }
    return candidate;
  }
}
