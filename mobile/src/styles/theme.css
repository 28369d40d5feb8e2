@import 'tailwindcss';
@import 'uniwind';

@source '../';

@theme static {
  --color-brand: #912338;
  --color-on-brand: #ffffff;
  --color-on-brand-muted: #f3dde1;
  --color-on-brand-warning: #ffd8ab;
  --color-on-brand-track: rgba(255, 255, 255, 0.22);
  --color-brand-shade: rgba(0, 0, 0, 0.28);
  --color-sheet-card: rgba(99, 24, 39, 0.72);
  --color-sheet-row: rgba(45, 10, 16, 0.65);
  --color-sheet-line: rgba(255, 255, 255, 0.1);
  --color-sepia: #f4ecd8;
  --color-sepia-surface: #fbf6e9;
  --color-sepia-line: #dfd1b0;

  --radius-sheet: 20px;
  --radius-card: 18px;
  --radius-row: 14px;
  --radius-button: 12px;

  --font-regular: 'Onest_400Regular';
  --font-strong: 'Onest_700Bold';

  --shadow-floating: 0 2px 6px rgba(0, 0, 0, 0.25);
}

@layer theme {
  :root {
    @variant light {
      --color-sheet: #912338;
      --color-background: #f8f4f5;
      --color-surface: #ffffff;
      --color-line: #e8dde0;
      --color-text: #24161a;
      --color-muted: #6b585d;
      --color-accent: #912338;
      --color-good: #1b6b3a;
      --color-warning: #8a5200;
      --color-bad: #b3261e;
      --color-info: #2f5f86;
    }

    @variant dark {
      --color-sheet: #7c1e30;
      --color-background: #170c0f;
      --color-surface: #27161b;
      --color-line: #3e272d;
      --color-text: #f5f1f2;
      --color-muted: #bfaeb3;
      --color-accent: #ffb1bc;
      --color-good: #8fdba6;
      --color-warning: #ffd8ab;
      --color-bad: #ffb4ab;
      --color-info: #a5cbee;
    }
  }
}
