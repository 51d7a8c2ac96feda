import { expect } from '@playwright/test';

import { ARTICLE_GROUPS } from '../../src/content/articleCatalog';
import { captureState } from '../support/capture';
import { openPreview, pressControl, test } from '../support/preview';

async function openLearn(page, settings = {}) {
  await openPreview(page, { seed: { settings } });
  await pressControl(page, 'Learn', 'tab');
}

async function captureArticle(page, controlName, fileStem, options = {}) {
  await pressControl(page, controlName);
  await expect(page.getByRole('img', { name: /^Chart: / })).toBeVisible();
  await captureState(page, fileStem, { isFullLength: true, ...options });
  await pressControl(page, 'Back');
}

test('the Learn tab and its featured article', async ({ page }) => {
  await openLearn(page);
  await captureState(page, 'learn', { includesTablet: true });
  await captureState(page, 'learn-full', { isFullLength: true });
  await captureArticle(page, /^Start here/, 'learn-article-strategies', { includesTablet: true });
});

for (const { title, articles } of ARTICLE_GROUPS) {
  test(`the articles in group ${title}`, async ({ page }) => {
    await openLearn(page);
    for (const article of articles) await captureArticle(page, article.title, `learn-article-${article.id}`);
  });
}

test('an example with the widest currency prefix', async ({ page }) => {
  await openLearn(page, { defaultRegion: 'HK', currencyDisplay: 'code' });
  await captureArticle(page, 'Market history', 'learn-article-currency-code');
});

test('the region pages', async ({ page }) => {
  await openLearn(page);
  for (const [regionName, region] of [
    ['Australia', 'au'],
    ['United Kingdom', 'uk'],
    ['Singapore', 'sg'],
  ]) {
    await pressControl(page, regionName);
    await captureState(page, `learn-region-${region}`, { isFullLength: true });
    await pressControl(page, 'Back');
  }
});

test('a section opened from a help button', async ({ page }) => {
  await openPreview(page, { seed: {} });
  await pressControl(page, 'New scenario');
  await pressControl(page, 'About Fees');
  const markedSection = page.getByRole('group', { name: 'You asked about this' });
  await expect(markedSection).toBeInViewport();
  await captureState(page, 'learn-marked-section');
});

test('the legal pages', async ({ page }) => {
  await openPreview(page, { seed: {} });
  await pressControl(page, 'Settings', 'tab');
  for (const [title, documentName] of [
    ['Terms of use', 'terms'],
    ['Privacy policy', 'privacy'],
  ]) {
    await pressControl(page, title);
    await captureState(page, `legal-${documentName}`, { isFullLength: true });
    await pressControl(page, 'Back');
  }
});
