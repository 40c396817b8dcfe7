@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f8fafc, #020617);
  --surface: light-dark(#ffffff, #0f172a);
  --muted: light-dark(#f1f5f9, #1e293b);
  --border: light-dark(#e2e8f0, #1e293b);
  --text: light-dark(#0f172a, #f8fafc);
  --secondary-text: light-dark(#64748b, #94a3b8);
  --muted-text: light-dark(#475569, #94a3b8);
  --primary: light-dark(#2563eb, #60a5fa);
  --primary-tint: light-dark(#eff6ff, #172554);
  --success: light-dark(#15803d, #4ade80);
  --success-tint: light-dark(#dcfce7, #052e16);
  --warning: light-dark(#92400e, #fcd34d);
  --warning-tint: light-dark(#fef3c7, #451a03);
  --danger: light-dark(#b91c1c, #fca5a5);
  --brand: #f5c563;
  --on-brand: #0f172a;
}
