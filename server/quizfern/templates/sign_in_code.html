<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 12px; background: #f9fafb; font-family: Inter, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 440px">
      <tr>
        <td style="padding: 20px 24px; border-radius: 16px 16px 0 0; background: #047857; color: #ffffff; font-size: 20px; font-weight: 700">
          Quizfern
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #e5e7eb; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0; color: #111827; font-size: 20px">Your sign-in code</h1>
          <p style="margin: 16px 0; padding: 16px; border-radius: 10px; background: #ecfdf5; color: #047857; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
          <p style="margin: 0; color: #4b5563; font-size: 14px; line-height: 20px">
            It works once, for {{ lifetime_minutes }} minutes. If you did not ask for it, you can ignore this email.
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
