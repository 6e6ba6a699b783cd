<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Your Orthant sign-in code</title>
  </head>
  <body style="margin: 0; background: #14131f">
    <div style="padding: 40px 16px; background: #14131f; color: #f3f1ff; text-align: center; font: 15px/1.5 Inter, Helvetica, Arial, sans-serif">
      <div style="font-size: 28px; font-weight: 700">Orthant</div>
      <div style="max-width: 360px; margin: 24px auto; padding: 28px 24px; border: 1px solid #3d3959; border-radius: 12px; background: #1f1d2e">
        <div style="font-size: 18px; font-weight: 600">Your sign-in code</div>
        <div style="margin: 16px 0; padding: 12px; border-radius: 10px; background: #2a2740; color: #4fc3f7; font-size: 34px; font-weight: 700; letter-spacing: 8px">{{ code }}</div>
        <div style="color: #a9a4c7">Enter it in the app within {{ lifetime_minutes }} minutes. It&nbsp;works&nbsp;once.</div>
      </div>
      <div style="color: #a9a4c7; font-size: 13px">If you didn’t ask for a code, you can ignore this email.</div>
    </div>
  </body>
</html>
