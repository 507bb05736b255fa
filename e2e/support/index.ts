export {expect} from '@playwright/test';
export * from '../../harness/scene';
export {test} from './fixtures';
export {expectAccessible, screenshot} from './inspect';
