import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';

async function openMail({ server, simulator }, html: string) {
  const to = `${randomUUID()}@example.com`;
  await server.services.mailer.sendMail({ to, subject: 'Your log', text: 'Your log', html });
  await simulator.getMailRows(to).click();
  return simulator.page
    .getByRole('dialog', { name: 'Your log' })
    .getByTitle('Message')
    .contentFrame();
}

test('a message shows its embedded image', async ({ server, simulator }) => {
  const image = btoa('<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"/>');

  const message = await openMail(
    { server, simulator },
    `<img alt="Chart" src="data:image/svg+xml;base64,${image}">`,
  );

  await expect(message.getByRole('img', { name: 'Chart' })).toHaveJSProperty('naturalWidth', 40);
});

test('a script in a message does not run', async ({ server, simulator }) => {
  const html = '<script>document.write("<p>Scripted</p>")</script><p>Static</p>';

  const message = await openMail({ server, simulator }, html);

  await expect(message.getByRole('paragraph')).toHaveText(['Static']);
});
