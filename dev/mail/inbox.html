<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Inbox · Houselights</title>
    <style>
      body {
        display: grid;
        grid-template-columns: minmax(200px, 340px) 1fr;
        height: 100vh;
        margin: 0;
        background: #18191b;
        color: #f6f3ec;
        font:
          14px/20px system-ui,
          sans-serif;
      }
      nav {
        overflow-y: auto;
        border-right: 1px solid #34363a;
      }
      h1 {
        margin: 20px 16px;
        font-size: 20px;
      }
      #list:empty::before {
        content: 'No mail yet. Ask the app for a code.';
        margin: 16px;
        color: #a5a6a9;
      }
      button {
        display: grid;
        width: 100%;
        padding: 12px 16px;
        border: 0;
        border-top: 1px solid #34363a;
        background: none;
        color: inherit;
        font: inherit;
        text-align: left;
        cursor: pointer;
      }
      button[aria-current='true'] {
        background: #232427;
        box-shadow: inset 3px 0 #74c7c4;
      }
      span {
        color: #a5a6a9;
      }
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
      }
    </style>
  </head>
  <body>
    <nav>
      <h1>Inbox</h1>
      <div id="list"></div>
    </nav>
    <iframe
      title="Mail"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
    ></iframe>
    <script type="module">
      const POLL_INTERVAL_MS = 1000;
      const list = document.querySelector('#list');

      function createListItem(mail) {
        const subject = document.createElement('strong');
        subject.textContent = mail.subject;
        const details = document.createElement('span');
        const time = new Date(mail.receivedAt).toLocaleTimeString();
        details.textContent = `${mail.recipients.join(', ')} · ${time}`;

        const item = document.createElement('button');
        item.append(subject, details);
        item.onclick = () => {
          for (const sibling of list.children) {
            sibling.ariaCurrent = String(sibling === item);
          }
          document.querySelector('iframe').srcdoc =
            `<base target="_blank">${mail.html}`;
        };
        return item;
      }

      async function refreshList() {
        const mails = await (await fetch('/messages')).json();
        if (mails.length !== list.children.length) {
          list.replaceChildren(...mails.map(createListItem));
          list.firstChild?.click();
        }
      }

      setInterval(refreshList, POLL_INTERVAL_MS);
      await refreshList();
    </script>
  </body>
</html>
