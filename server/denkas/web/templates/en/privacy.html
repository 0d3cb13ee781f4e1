{% extends "layout.html" %}
{% block title %}{{ texts.privacy }}{% endblock %}
{% block path %}/privacy{% endblock %}
{% block content %}
<p class="summary">Other traders never see your phone number, e-mail address or age. We don’t sell your data or show advertising. You can download your data or delete your account at any time.</p>
<p>{{ operator_name }} is the data controller under the Personal Data Protection Law No. 6698 (KVKK). We collect this data electronically, as you use the app and these pages.</p>

<h2>What we process, and why</h2>
<ul>
  <li><strong>Account:</strong> your phone number or e-mail address, display name, city, optional district, language and whether you are under 18, to sign you in and show you nearby items and the right safety tips.</li>
  <li><strong>Trading:</strong> your items, photos, requests, messages, prices, meeting places, ratings, and saved items and searches, to provide the service. We remove location and other metadata from photos. We don’t read your phone’s location.</li>
  <li><strong>Safety:</strong> blocks, complaints and moderation decisions. An automatic check of messages warns the recipient about common scams, and a fingerprint of each photo helps moderators find copied ones.</li>
  <li><strong>Technical:</strong> your IP address, to limit abuse; your device’s notification token; and crash reports, which contain no message text.</li>
</ul>
<p>The legal grounds are the performance of our contract with you, our legal obligations, and our legitimate interest in a safe service (KVKK Article 5(2)(c), (ç) and (f)).</p>

<h2>Who sees it</h2>
<ul>
  <li><strong>Other traders</strong> see your display name, items, city and district, completed trade count, ratings and badge. Only your trade partner sees your chat and meeting.</li>
  <li><strong>Moderators</strong> see listings and complaints. They can read a chat only through a complaint about it. The person you complain about is not told who complained.</li>
  <li><strong>Service providers</strong> host our servers and deliver codes and notifications. Crash reports go to Google’s Firebase Crashlytics, and a map is loaded from Google or Apple when you open one; they may process data outside Turkey.</li>
  <li><strong>Public authorities</strong> receive data when the law requires it.</li>
</ul>

<h2>How long we keep it</h2>
<p>We keep your data while you have an account. A sign-in code is stored hashed and works for 10 minutes. When you delete your account:</p>
<ul>
  <li>{{ texts.erased }}</li>
  <li>{{ texts.kept }}</li>
</ul>

<h2>Your rights</h2>
<p>Under KVKK Article 11 you can ask whether and why we process your data and who receives it, have it corrected or erased, object to a result of purely automatic analysis, and claim compensation for unlawful processing.</p>
<p>In the app, Settings lets you edit your profile and download your data. You can delete your account from Profile or <a href="/delete-account?language=en">on the web</a>. For anything else, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>; we answer within 30 days. A parent or guardian can do so for a user under 18. You can also complain to the Personal Data Protection Board.</p>
{% endblock %}
