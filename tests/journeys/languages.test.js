import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { addCollectors, publishForm, seedProject } from '../support/serverSeed.js';

const FIELDS = [
  { key: 'people', label: 'عدد الأفراد', type: 'number', required: true, min: 1, max: 30 },
  { key: 'visited', label: 'تاريخ الزيارة', type: 'date' },
];

/** Whether Back stands at the right of the header. Only a browser lays anything out. */
const isMirrored = async ({ page }, back) => {
  const { x } = await page.getByRole('button', { name: back, exact: true }).boundingBox();
  return x > page.viewportSize().width / 2;
};

journey(
  'a collector works in Arabic, and changes language with no network',
  async ({ app, server }) => {
    const team = await seedProject(server);
    const form = await publishForm(team, { name: 'مسح الأسر', fields: FIELDS });
    const [{ code }] = await addCollectors(team, 'Collector one');
    await app.open();
    await app.press('العربية');
    await app.see(/نموذج ذكاء اصطناعي/);
    await app.screenshot('arabic-sign-in');
    await app.press('الدخول برمز');
    await app.type('رمز الدخول', code);
    await app.press('تسجيل الدخول');
    await app.see('استمارات للتعبئة');
    await app.press('المزامنة: أُرسل كل شيء');
    await app.press('إغلاق');
    await app.goOffline();

    await app.press('تعبئة مسح الأسر');
    await app.type(/عدد الأفراد/, '٤٥');
    await app.type('تاريخ الزيارة', '٥ أبريل ٢٠٢٥');
    await app.see('أدخل عددًا بين 1 و30.');
    await app.screenshot('arabic-fill');
    for (const [people, then] of [
      ['٧', 'تعبئة استمارة أخرى'],
      ['4', 'تم'],
    ]) {
      await app.type(/عدد الأفراد/, people);
      await app.press('مراجعة الإجابات');
      await app.press('إرسال');
      await app.press(then);
    }
    await app.see('لا اتصال – عنصران في الانتظار');
    await app.screenshot('arabic-home');
    await app.press(/^المزامنة:/);
    await app.see('إعادة محاولة الكل');
    await app.screenshot('arabic-sync');
    await app.press('إغلاق');

    await app.press('القائمة');
    await app.press('الحساب');
    await app.see('اللغة');
    if (app.page) assert.equal(await isMirrored(app, 'رجوع'), true);
    await app.press('Kiswahili');
    await app.see('Hakuna mtandao – vipengee 2 vinasubiri');
    if (app.page) assert.equal(await isMirrored(app, 'Rudi'), false);
    await app.screenshot('swahili-account');
    await app.press('Español');
    await app.see('Cerrar sesión');
    await app.restart();
    await app.open();
    await app.see('Sin conexión – 2 elementos en cola');
    await app.screenshot('spanish-home');

    await app.goOnline();
    await eventually(async () => {
      const { items } = await team.admin.get(`/submissions?formId=${form.id}&sort=people`);
      assert.deepEqual(
        items.map(({ answers }) => answers),
        [{ people: 4 }, { people: 7, visited: '2025-04-05' }],
      );
    });
  },
  { storesAppAtOnce: true },
);

journey(
  'a manager who chooses Arabic does desk work in English',
  async ({ app, server }) => {
    const { admin, org, project } = await seedProject(server);
    await app.signIn(admin, 'account');
    await app.press('العربية');
    await app.see('تسجيل الخروج');
    await app.open(`projects/${project.id}/reports`);
    await app.see(/No indicators/);
    await app.screenshot('arabic-desk');
    await app.open(`organisations/${org.id}/members`);
    await app.press('Invite people');
    await app.type('Email addresses', 'one@example.org');
    await app.press('Invite');
    await app.see(/\/app\/join\//);
  },
  { width: 'desktop' },
);
