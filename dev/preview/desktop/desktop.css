body {
  margin: 0;
  background: radial-gradient(circle at 40% 0, #2c4443, #1b1c1f 65%) fixed;
  color: #f6f3ec;
  font: 14px/20px Inter-Regular;
}

.desktop {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 56px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}

.phone-frame {
  border: 10px solid black;
  border-radius: 52px;
  background: black;
  box-shadow:
    0 0 0 2px #4a4c52,
    0 32px 80px rgb(0 0 0 / 60%);
}

.phone-frame[height='568'] {
  border-width: 48px 10px;
  border-radius: 40px;
}

.control-panel {
  display: grid;
  gap: 16px;
  width: 280px;
  color-scheme: dark;
  accent-color: #74c7c4;
}

.control-panel h1 {
  margin: 0;
  font: 40px/44px Anton-Regular;
  text-transform: uppercase;
}

.control-panel p {
  margin: 0;
  color: #b9babd;
}

.control-panel a {
  color: #74c7c4;
}

.control-group {
  padding: 4px 16px;
  border-radius: 12px;
  background: rgb(0 0 0 / 35%);
}

.control-group label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
}

.control-group label + label {
  border-top: 1px solid #34363a;
}

.control-group input {
  width: 18px;
  height: 18px;
}

.control-group select {
  border: 0;
  background: #141618;
  color: #74c7c4;
  font: inherit;
  text-align: right;
}

.link-form {
  display: flex;
  gap: 8px;
}

.link-form input,
.control-panel button {
  box-sizing: border-box;
  min-width: 0;
  height: 44px;
  padding: 0 14px;
  border: 2px solid #45474c;
  border-radius: 8px;
  background: none;
  font: 14px Inter-Medium;
}

.link-form input {
  flex: 1;
}

.control-panel button {
  cursor: pointer;
}
