body {
  margin: 0;
  color: #e6e3f0;
  font:
    500 12px Roboto,
    sans-serif;
}

section {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  padding: 24px;
  background:
    radial-gradient(at 95% 95%, #a5552a, transparent 50%),
    radial-gradient(at 70% 10%, #2f5f6e, transparent 45%),
    linear-gradient(150deg, #46347c, #1d1a36 60%);
}

section.light {
  color: #1d1a36;
  background: linear-gradient(150deg, #8fb8de, #f0d9b5);
}
section.transparent {
  background: none;
}

h2 {
  width: 100%;
  margin: 0;
  font-size: 18px;
  line-height: 24px;
}
figure {
  margin: 0;
}
figcaption {
  width: 0;
  margin-bottom: 6px;
  line-height: 16px;
  white-space: nowrap;
}
svg {
  display: block;
}
