.workbench {
  display: flex;
  flex: 1;
  gap: 28px;
  justify-content: center;
  align-items: flex-start;
  padding: 20px;
  overflow: hidden;
  background: #e4dfd2;
  color: #16242a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: calc(100vh - 60px);
  border: 10px solid #16242a;
  border-radius: 32px;
  background: #f5f1e8;
}
.workbench aside {
  display: grid;
  gap: 12px;
  width: 480px;
  max-height: 100%;
  overflow-y: auto;
}
.workbench section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fffdf8;
}
.workbench h2 {
  margin: 0;
  color: #4b5a60;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.workbench .line {
  display: grid;
  grid-template-columns: 104px 1fr;
  align-items: center;
}
.workbench .line > div {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
}
.workbench button {
  padding: 5px 12px;
  border: 1px solid #77848a;
  border-radius: 99px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.workbench button::first-letter {
  text-transform: uppercase;
}
.workbench button[aria-pressed='true'],
.workbench button:active {
  background: #1f343c;
  color: #fffdf8;
}
.workbench input {
  flex: 1;
  min-width: 0;
  accent-color: #b8430b;
  font: inherit;
}
.workbench output {
  width: 64px;
  text-align: right;
  font-variant-numeric: tabular-nums;
}
