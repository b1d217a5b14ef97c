.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
  padding: 16px 24px;
  border-radius: 0 0 32px 32px;
  background: linear-gradient(135deg, var(--headerStart), var(--headerEnd));
  color: var(--onHeader);
}

.brand,
.steps,
.steps li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.steps {
  flex-wrap: wrap;
  column-gap: 32px;
  counter-reset: step;
  font-size: 16px;
}

.steps li::before {
  content: counter(step);
  counter-increment: step;
  flex: 0 0 28px;
  width: 28px;
  border-radius: 50%;
  background: var(--headerControl);
  font-size: 14px;
  font-weight: 700;
  line-height: 28px;
  text-align: center;
}

main {
  /* The window's height, less the header, the padding and a caption. */
  --phone-height: max(560px, 100vh - 148px);
  --phone-width: min(25vw, var(--phone-height) * 390 / 844);
  display: flex;
  justify-content: center;
  gap: 20px;
  padding: 16px 24px 24px;
}

#phones {
  display: grid;
  grid-template-columns: repeat(2, var(--phone-width));
  gap: 20px;
}

.side-column {
  display: grid;
  flex: 1;
  grid-template: auto minmax(240px, 1fr) / repeat(2, minmax(0, 1fr));
  gap: 16px;
  max-width: max(660px, (var(--phone-height) - 300px) * 16 / 9);
  height: calc(var(--phone-height) + 28px);
}

#boards {
  grid-column: 1 / -1;
}

figcaption {
  display: flex;
  align-items: baseline;
  gap: 8px;
  height: 28px;
  padding-left: 8px;
  font-weight: 700;
}

.screen {
  position: relative;
  overflow: clip;
  border-radius: 20px;
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--border),
    var(--shadow);
}

.screen iframe {
  position: absolute;
  border: 0;
  transform-origin: 0 0;
}

.card {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.card-header {
  display: flex;
  flex: 0 0 52px;
  align-items: center;
  justify-content: space-between;
  padding: 0 16px;
}

.rows {
  overflow-y: auto;
  padding: 0 16px 4px;
  list-style: none;
  scrollbar-width: thin;
}

.rows li {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 0;
  border-top: 1px solid var(--border);
}

.row-label {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 8px;
  font-size: 14px;
  font-weight: 600;
}

#call-points .row-label {
  flex-direction: column;
}

dialog {
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 20px;
  color: inherit;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog h2 {
  font-size: 22px;
}

dialog form {
  display: flex;
  justify-content: end;
  gap: 12px;
}

#codes {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  margin: 20px 0;
}

#codes section {
  display: grid;
  flex: 1 0 300px;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  text-align: center;
}

#codes img {
  width: 245px;
  height: 245px;
  margin: auto;
}

@media (max-width: 1100px) {
  main {
    --phone-width: minmax(0, 390px);
    flex-direction: column;
  }

  #phones {
    justify-content: center;
  }

  .side-column {
    flex: none;
    grid-template-rows: auto 340px;
    max-width: none;
    height: auto;
  }
}
