:root {
  --brand-fill: #5f09fe;
  --brand: #5f09fe;
  --brand-tint: #f3edff;
  --page: #ffffff;
  --sunken: #f5f5f7;
  --text: #0f0f14;
  --text-secondary: #4a4a55;
  --text-tertiary: #6b6b76;
  --success: #15803d;
  --success-tint: #ecfdf3;
  --warning: #92400e;
  --warning-tint: #fff7ed;
  --error: #b91c1c;
  --error-tint: #fef2f2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand: #b794ff;
    --brand-tint: #1c0547;
    --page: #0f1115;
    --sunken: #1a1d24;
    --text: #f1f3f7;
    --text-secondary: #a0a8b8;
    --text-tertiary: #8f97a6;
    --success: #34d399;
    --success-tint: #052e16;
    --warning: #fbbf24;
    --warning-tint: #292108;
    --error: #f87171;
    --error-tint: #2d0d0d;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  display: flex;
  flex-direction: column;
  max-width: 28rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 24px 24px;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.5 "Plus Jakarta Sans", system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main { display: flex; flex-direction: column; gap: 16px; }
h1 { font-size: 1.5rem; font-weight: 800; letter-spacing: -0.02em; line-height: 1.25; }
:focus-visible { outline: 3px solid var(--brand); outline-offset: 2px; }

svg { flex: none; fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
.icon { width: 22px; height: 22px; stroke-width: 2; }

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 18px 0;
  color: var(--brand);
  font-size: 1.125rem;
  font-weight: 800;
}
.brand svg { width: 22px; height: 22px; stroke-width: 68; }

/* The gradient and icon show until the photo loads, and if it never does. */
.photo {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 9 / 5;
  overflow: hidden;
  border-radius: 20px;
  background: linear-gradient(135deg, #3a0699, #5f09fe, #ee8b60);
  color: #ffffff;
}
.photo .icon { width: 48px; height: 48px; stroke-width: 1.5; }
/* The overflow crops the frame and icon that a browser draws for a broken image. */
.photo img { position: absolute; inset: -2px -20px; width: calc(100% + 40px); height: calc(100% + 4px); object-fit: cover; }

.summary { display: flex; flex-direction: column; gap: 8px; }
.summary p { color: var(--text-secondary); text-wrap: pretty; }

.badge {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 4px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand);
}
.badge .icon { width: 50%; height: 50%; }
.badge.success { background: var(--success-tint); color: var(--success); }
.badge.warning { background: var(--warning-tint); color: var(--warning); }
.badge.error { background: var(--error-tint); color: var(--error); }
.badge.neutral { background: var(--sunken); color: var(--text-secondary); }
.photo + .summary .badge { position: relative; margin: -44px 0 4px 24px; box-shadow: 0 0 0 4px var(--page); }

.centered { margin: auto 0; padding-bottom: 96px; text-align: center; }
.centered .badge { width: 80px; height: 80px; margin: 0 auto 12px; }

.details { display: grid; gap: 12px; padding: 16px; border-radius: 16px; background: var(--sunken); }
.details li { display: flex; align-items: center; gap: 12px; line-height: 1.3; }
.details .icon { color: var(--brand); }
.details strong { display: block; font-size: 0.9375rem; font-weight: 600; }
.details span { display: block; color: var(--text-tertiary); font-size: 0.8125rem; }

form { display: grid; gap: 12px; }

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 1.5px solid var(--brand);
  border-radius: 12px;
  background: none;
  color: var(--brand);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.solid { border-color: var(--brand-fill); background: var(--brand-fill); color: #ffffff; }
.button:active, a:active { opacity: 0.7; }

.footnote { color: var(--text-tertiary); font-size: 0.8125rem; text-align: center; }
/* The padding makes a touch target of 44 points without moving the line. */
.footnote a { display: inline-block; margin: -13px 0; padding: 13px 0; color: var(--brand); font-weight: 700; text-decoration: none; }
