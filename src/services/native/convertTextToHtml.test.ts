import {convertTextToHtml} from './convertTextToHtml';

it('keeps markup characters and line breaks visible', () => {
  expect(convertTextToHtml('Age <12 free\nR&B')).toBe('Age &lt;12 free<br>R&amp;B');
});
