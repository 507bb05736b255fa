import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';

export const newEmail = (): string => `${randomUUID()}@example.com`;

export const bornYearsAgo = (years: number): string =>
  `${new Date().getUTCFullYear() - years}-01-01`;

export async function passAgeGate(
  page: Page,
  birthDate = bornYearsAgo(30),
): Promise<void> {
  await page.getByLabel('Date of birth').fill(birthDate);
  await page.getByRole('button', {name: 'Continue'}).click();
}

async function enter(
  page: Page,
  email: string,
  password: string,
  button: string,
): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: button}).click();
}

export async function createAccount(page: Page, email: string): Promise<void> {
  await page.getByLabel('Display name').fill('New guest');
  await enter(page, email, 'a long password', 'Create account');
}

export const signIn = (
  page: Page,
  {email, password}: {email: string; password: string},
): Promise<void> => enter(page, email, password, 'Sign in');
