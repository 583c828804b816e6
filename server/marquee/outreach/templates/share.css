@font-face { font-family: Poppins; font-weight: 400; font-display: swap; src: url(fonts/regular); }
@font-face { font-family: Poppins; font-weight: 600; font-display: swap; src: url(fonts/semibold); }

:root { --background: #181727; --surface: #262748; --outline: #34364a; --accent: #5d3eda; --link: #a594ff; --muted: #b0b0b0; }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { max-width: 1120px; margin: auto; padding: 16px; background: var(--background); color: #fff; font: 14px/1.55 Poppins, system-ui, sans-serif; overflow-wrap: anywhere; }
main, .summary { display: grid; gap: 20px; }
h1 { font-size: 28px; font-weight: 600; line-height: 1.25; }
h2 { margin-bottom: 4px; font-size: 16px; font-weight: 600; }
ul { padding: 0; list-style: none; }
a { color: var(--link); }
footer { max-width: 520px; margin: 28px auto 16px; color: var(--muted); font-size: 12px; text-align: center; }

.brand { padding: 4px 0 20px; font-size: 20px; font-weight: 600; }
.brand span { color: #f3c44b; }
.muted, .bio, .aside, small, figcaption { color: var(--muted); }
.bio { white-space: pre-line; }

.hero { display: grid; gap: 20px; }
.identity { display: flex; align-items: center; gap: 14px; }
.identity img { flex: none; width: 68px; height: 68px; border-radius: 50%; object-fit: cover; }
.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.chips li { padding: 7px 14px; border-radius: 20px; background: var(--surface); }
.figures { display: grid; grid-template-columns: repeat(3, 1fr); gap: 16px 12px; color: var(--muted); }
.figures b { display: block; color: #fff; font-size: 22px; font-weight: 600; line-height: 1.3; }

figure video, figure img, .tile { display: block; width: 100%; aspect-ratio: 16 / 9; border-radius: 18px; background: #0d0c16; }
figure img { object-fit: cover; }
figcaption { padding: 8px 4px 0; font-size: 12px; }
.hero video, .hero figure img, .hero .tile { border-radius: 28px; }
.tile { display: grid; place-items: center; padding: 12px; background: linear-gradient(135deg, var(--accent), var(--surface)); color: #fff; font-weight: 600; text-decoration: none; }
.tile audio { width: 100%; }
.gallery { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(240px, 100%), 1fr)); gap: 14px; }

.details { columns: 320px; column-gap: 14px; }
.card { margin-bottom: 14px; padding: 20px; border: 1px solid var(--outline); border-radius: 28px; break-inside: avoid; }
.card li { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 10px 0; }
.card li + li { border-top: 1px solid var(--outline); }
.card small { display: block; font-size: 12px; }
.aside { flex: none; max-width: 50%; text-align: right; }
.notice { max-width: 480px; margin: 12vh auto; gap: 8px; padding: 32px; text-align: center; }
.notice h1 { font-size: 22px; }

@media (min-width: 860px) {
  body { padding: 28px; }
  main { gap: 28px; }
  .hero:has(figure) { grid-template-columns: 3fr 2fr; align-items: start; gap: 36px; }
}
