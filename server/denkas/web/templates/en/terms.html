{% extends "layout.html" %}
{% block title %}{{ texts.terms }}{% endblock %}
{% block path %}/terms{% endblock %}
{% block content %}
<p class="summary">Denkas helps people in Turkey trade items for items. We match you and keep the record of your negotiation. We are not a party to your trade, and we take no payments.</p>

<h2>1. Your account</h2>
<p>These terms are between you and {{ operator_name }} (“we”). You accept them when you set up your profile. Use a phone number or e-mail address that is yours, and never share a sign-in code: we will never ask for one. Don’t use a name that poses as our staff or as someone else.</p>
<p>If you are under 18, use Denkas with the permission of a parent or guardian, and take an adult to every meeting.</p>

<h2>2. Your items</h2>
<p>List only items that you own and may lawfully hand over. Use your own photos, and describe the item, its condition and its value honestly. A moderator checks photos before they are published; that check is no guarantee of the item.</p>
<p>You may not list weapons, drugs, medicine, tobacco, alcohol, adult goods, animals, food, counterfeit or stolen goods, currency, gold, gift cards, accounts, services, property or motor vehicles.</p>
<p>Your photos and texts remain yours. You allow us to store, resize and show them in order to run Denkas.</p>

<h2>3. Trades</h2>
<ul>
  <li>Offers are possible only between items in similar value ranges.</li>
  <li>Each of you sets the price of your own item. When you both tap Agreed, the prices are locked and recorded in your chat.</li>
  <li>Any difference is paid in cash at the meeting. Never send money before you receive the item.</li>
  <li>Either of you can cancel until you have both marked the trade as completed.</li>
</ul>

<h2>4. Meeting safely</h2>
<p>Meet in a busy public place, in daylight, and inspect the item before you swap. The Secure Trader badge and ratings describe past trades; they guarantee nobody’s identity or conduct. In an emergency, call 112.</p>

<h2>5. Conduct and moderation</h2>
<p>Don’t deceive, threaten or harass anyone, send spam, or collect other people’s data. You can block any trader and complain about a trader, item or chat. We may reject an item, remove a comment or a badge, warn you or suspend your account when these terms are broken. We show you the reason, and you can object by writing to us.</p>

<h2>6. Our responsibility</h2>
<p>The trade is between you and the other trader. We don’t inspect, hold, deliver or insure items. As far as the law allows, we are not liable for an item, a payment or a meeting. Nothing here limits your rights under consumer law, or our liability for intent or gross negligence.</p>

<h2>7. Leaving and changes</h2>
<p>You can delete your account at any time, from Profile or <a href="/delete-account?language=en">on the web</a>. The <a href="/privacy?language=en">privacy notice</a> says what is erased. We publish any change to these terms on this page. Turkish law applies.</p>

<h2>8. Contact</h2>
<p>Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
