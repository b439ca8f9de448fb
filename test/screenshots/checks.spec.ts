import { expect, test } from '@playwright/test';

import { findControlFaults } from './support/controlFaults';
import { findTextFaults } from './support/textFaults';

const FAULTY_TEXTS = {
  'overflows the viewport': '<div dir="auto" style="margin-left: 380px; width: 80px">Total</div>',
  'is clipped': '<div dir="auto" style="width: 10px; overflow: hidden">Total</div>',
  'overflows its container by 10 px':
    '<div style="height: 10px"><div dir="auto" style="height: 20px">Total</div></div>',
  'wraps inside "Total"': '<div dir="auto" style="width: 20px; overflow-wrap: break-word">Total</div>',
};

const FAULTY_CONTROLS = {
  'has no role': '<div tabindex="0" aria-label="Save" style="width: 44px; height: 44px">Save</div>',
  'has no name': '<button style="width: 44px; height: 44px">Save</button>',
  'measures 44 x 43 px': '<button aria-label="Save" style="width: 44px; height: 43px"></button>',
};

for (const [fault, html] of Object.entries(FAULTY_TEXTS)) {
  test(`findTextFaults reports a text that ${fault}`, async ({ page }) => {
    await page.setContent(html);
    expect(await page.locator('body').evaluate(findTextFaults)).toEqual([`"Total" ${fault}`]);
  });
}

for (const [fault, html] of Object.entries(FAULTY_CONTROLS)) {
  test(`findControlFaults reports a control that ${fault}`, async ({ page }) => {
    await page.setContent(html);
    expect(await page.locator('body').evaluate(findControlFaults)).toEqual([`Control "Save" ${fault}`]);
  });
}
