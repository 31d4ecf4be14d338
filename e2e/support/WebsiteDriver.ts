import { randomBytes } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { AppDriver, type Account, type Profile } from './AppDriver';

interface Mail {
  html: string;
}

/** Reaches the server's web pages as a visitor without the app would. */
export class WebsiteDriver {
  readonly apiUrl = process.env.E2E_API_URL!;

  constructor(readonly page: Page) {}

  createAccount(profile: Profile = 'empty') {
    return new AppDriver(this.page).createAccount(profile);
  }

  logIn(account: Account) {
    return this.page.request.post(`${this.apiUrl}/auth/login`, { data: account });
  }

  open(path: string) {
    return this.page.goto(this.apiUrl + path);
  }

  async openBinder(profile: Profile) {
    const { token } = await (await this.logIn(await this.createAccount(profile))).json();
    const response = await this.page.request.post(`${this.apiUrl}/share`, {
      data: { shareId: randomBytes(6).toString('hex') },
      headers: { Authorization: `Bearer ${token}` },
    });
    await this.page.goto((await response.json()).link.url);
  }

  async searchBinder(text: string) {
    await this.page.getByRole('searchbox').fill(text);
    await this.page.getByRole('button', { name: 'Search' }).click();
  }

  async requestPasswordReset({ email }: Account) {
    await this.page.request.post(`${this.apiUrl}/auth/password-reset`, { data: { email } });
  }

  async submitNewPassword(password: string, confirmation = password) {
    await this.page.getByLabel('New password', { exact: true }).fill(password);
    await this.page.getByLabel('Repeat new password').fill(confirmation);
    await this.page.getByRole('button', { name: 'Change password' }).click();
  }

  async requestDeletion({ email }: Account) {
    await this.open('/delete-account');
    await this.page.getByLabel('Email').fill(email);
    await this.page.getByRole('button', { name: 'Email me a link' }).click();
  }

  /** Shows the account's newest mail in the page. */
  async openMail({ email }: Account) {
    const listMails = async (): Promise<Mail[]> => {
      const params = { recipient: email };
      return (await this.page.request.get(`${this.apiUrl}/dev/mail`, { params })).json();
    };
    await expect.poll(listMails).not.toEqual([]);
    const [mail] = await listMails();
    // The current page's content security policy would block the mail's inline styles.
    await this.page.goto('about:blank');
    await this.page.setContent(mail!.html);
  }
}
